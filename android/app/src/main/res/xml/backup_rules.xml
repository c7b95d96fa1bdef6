<!-- Android 11 and earlier. Unlisted paths, such as AsyncStorage and the tokens, are excluded. -->
<full-backup-content>
  <include domain="file" path="database" />
  <include domain="file" path="photos" />
</full-backup-content>
