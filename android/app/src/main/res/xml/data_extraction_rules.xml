<!-- Android 12 and later. Unlisted paths, such as AsyncStorage and the tokens, are excluded. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="database" />
    <include domain="file" path="photos" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="database" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
