<!-- Overrides react-native-share's file, which lacks the external cache: react-native-view-shot writes to whichever cache has more free space. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
