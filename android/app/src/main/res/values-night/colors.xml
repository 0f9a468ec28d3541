<resources>
  <color name="accent">#FF6B6B</color>
  <color name="background">#18181B</color>
</resources>
