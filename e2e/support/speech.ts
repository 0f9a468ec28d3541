/** Replaces the recognition engine, which has no language model or microphone under test. */
export function installSpeechEngine(page, phrase) {
  return page.addInitScript(transcript => {
    SpeechRecognition.available = async () => 'available';
    SpeechRecognition.prototype.start = function () {
      if (!this.processLocally) throw new Error('Recognition started without processLocally');
      setTimeout(() => {
        this.onresult({ results: [Object.assign([{ transcript }], { isFinal: true })] });
        this.onend();
      });
    };
  }, phrase);
}
