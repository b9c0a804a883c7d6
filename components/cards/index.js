export { Card } from './Card';
export { DetailRow } from './DetailRow';
export { Divider } from './Divider';
export { ListCard } from './ListCard';
export { ListRow } from './ListRow';
export { TopicList } from './TopicList';
