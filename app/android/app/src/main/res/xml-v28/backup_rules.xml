<!-- Android 9 to 11: the databases move to a new phone, and nothing goes to the cloud. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
