// The parts of the Web Speech API that TypeScript's DOM library does not declare.

interface LocalRecognitionOptions {
  langs: string[];
  processLocally: true;
}

interface LocalSpeechRecognition {
  lang: string;
  interimResults: boolean;
  processLocally: boolean;
  onresult(event: { results: SpeechRecognitionResultList }): void;
  onerror(event: { error: string }): void;
  onend(): void;
  start(): void;
  stop(): void;
}

export interface LocalSpeechRecognitionClass {
  new (): LocalSpeechRecognition;
  available(
    options: LocalRecognitionOptions,
  ): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(options: LocalRecognitionOptions): Promise<boolean>;
}
