<resources>
    <color name="background">#F6F1E7</color>
    <color name="accent">#1B6A8F</color>
</resources>
