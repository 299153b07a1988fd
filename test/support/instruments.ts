/** Runs in the page before the app. It notes what the app opens, and keeps the microphone's steady tone intact. */
function install() {
  const microphones = [];
  const open = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
  if (open) {
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = await open({
        audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
      });
      microphones.push(...stream.getTracks());
      return stream;
    };
  }

  let audio: AudioContext;
  const ears = new WeakMap<MediaStream, AnalyserNode>();

  function pitchOf(stream: MediaStream) {
    audio ??= new AudioContext();
    if (!ears.has(stream)) {
      ears.set(stream, new AnalyserNode(audio, { fftSize: 4096, smoothingTimeConstant: 0 }));
      audio.createMediaStreamSource(stream).connect(ears.get(stream));
    }
    const spectrum = new Float32Array(2048);
    ears.get(stream).getFloatFrequencyData(spectrum);
    const loudest = Math.max(...spectrum);
    return loudest < -50 ? 0 : Math.round((spectrum.indexOf(loudest) * audio.sampleRate) / 4096 / 55) * 55;
  }

  window.instruments = {
    microphonesOpened: () => microphones.length,
    microphonesOpen: () => microphones.filter(({ readyState }) => readyState === 'live').length,
    pitchHeard: () =>
      Math.max(0, ...[...document.querySelectorAll('audio')].map(({ srcObject }) => pitchOf(srcObject))),
  };
}

export async function addInstruments(page) {
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await page.addInitScript('window.__name = (fn) => fn');
  await page.addInitScript(install);
}
