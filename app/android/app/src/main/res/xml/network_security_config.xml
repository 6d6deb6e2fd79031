<?xml version="1.0" encoding="utf-8"?>
<!-- TLS only, and no certificate authority that someone installed on the phone. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
