<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. Everything that is not included is excluded. -->
<full-backup-content>
    <include domain="file" path="async-storage/databases/user/" />
</full-backup-content>
