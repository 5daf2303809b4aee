<resources>
  <color name="accent">#1D55D0</color>
  <color name="background">#F3F4F6</color>
  <color name="icon_background">#1D55D0</color>
</resources>
