<resources>
  <color name="background">#EEF2F1</color>
  <color name="primary">#24685A</color>
  <color name="launcher_background">#24685A</color>
</resources>
