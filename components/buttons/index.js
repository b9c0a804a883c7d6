export { Button } from './Button';
export { Chip } from './Chip';
export { HideAmountsButton } from './HideAmountsButton';
export { RoundButton } from './RoundButton';
export { TickButton } from './TickButton';
export { IsPressIgnoredContext, Touchable } from './Touchable';
