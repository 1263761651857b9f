<resources>
    <color name="background">#15181D</color>
    <color name="accent">#7CC2E6</color>
</resources>
