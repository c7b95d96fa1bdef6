<resources>
  <color name="background">#0C1211</color>
  <color name="primary">#86CDB9</color>
</resources>
