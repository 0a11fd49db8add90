<resources>
    <color name="launch_background">#1E1B4B</color>
    <color name="accent">#7C3AED</color>
</resources>
