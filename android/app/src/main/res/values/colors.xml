<resources>
  <color name="primary">#D7141A</color>
  <color name="accent">#D7141A</color>
  <color name="background">#F9F9F9</color>
</resources>
