<!-- User-installed CAs are trusted, as on iOS, because a self-hosted workspace often uses a private CA. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
