<resources>
  <color name="accent">#7FAAFF</color>
  <color name="background">#0B0D10</color>
</resources>
