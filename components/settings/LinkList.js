import { useNavigation } from '@react-navigation/native';
import { TopicList } from '../cards';

/** One row for each route in `iconsByRoute`, titled by `menu.<route>`. */
export const LinkList = ({ iconsByRoute }) => {
    const navigation = useNavigation();
    return <TopicList keyPrefix="menu" iconsByTopic={iconsByRoute} onPressTopic={navigation.navigate} />;
};
