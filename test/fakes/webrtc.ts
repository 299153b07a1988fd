// react-native-webrtc without media: enough of a peer connection for jssip to negotiate with a real PBX.

const SDP = `v=0
o=- 1 1 IN IP4 127.0.0.1
s=-
t=0 0
m=audio 9 UDP/TLS/RTP/SAVPF 0
c=IN IP4 127.0.0.1
a=ice-ufrag:abcd
a=ice-pwd:abcdefghijklmnopqrstuvwx
a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}
a=setup:active
a=rtcp-mux
a=rtpmap:0 PCMU/8000
`.replaceAll('\n', '\r\n');

class PeerConnection {
  iceGatheringState = 'complete';
  packets = 0;
  addEventListener() {}
  addTrack() {}
  close() {}
  getSenders = () => [];
  getStats = async () => [{ type: 'inbound-rtp', packetsReceived: ++this.packets }];
  createAnswer = async () => ({ type: 'answer', sdp: SDP });
  setLocalDescription = async (description) => Object.assign(this, { localDescription: description });
  setRemoteDescription = async (description) => Object.assign(this, { remoteDescription: description });
}

export const microphone = { isOpen: false };

export const mediaDevices = {
  async getUserMedia() {
    microphone.isOpen = true;
    return { getTracks: () => [], getAudioTracks: () => [], release: () => (microphone.isOpen = false) };
  },
};

export const RTCAudioSession = { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() };
export const registerGlobals = () =>
  Object.assign(globalThis, { RTCPeerConnection: PeerConnection, RTCSessionDescription: Object });
