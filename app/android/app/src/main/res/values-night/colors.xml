<resources>
    <color name="accent">#FF8DA6</color>
    <color name="window_background">#000000</color>
</resources>
