<?xml version="1.0"?>
<scenario name="Knows no such number">
  <recv request="INVITE" />
  <send><![CDATA[
    SIP/2.0 404 Not Found
    [last_Via:]
    [last_From:]
    [last_To:];tag=[pid]
    [last_Call-ID:]
    [last_CSeq:]
    Content-Length: 0
  ]]></send>
  <recv request="ACK" />
</scenario>
