<resources>
    <color name="accent">#A3173A</color>
    <color name="icon_background">#A3173A</color>
    <color name="window_background">#F2F2F6</color>
</resources>
