export { EntryMethodList } from './EntryMethodList';
export { ExamplePhrases } from './ExamplePhrases';
export { PhrasePreview } from './PhrasePreview';
export { VoiceInput } from './VoiceInput';
