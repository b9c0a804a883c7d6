export { ExamplePhrases } from './ExamplePhrases';
export { OtherWaysList } from './OtherWaysList';
export { PhrasePreview } from './PhrasePreview';
export { VoiceInput } from './VoiceInput';
