import { useTranslation } from 'react-i18next';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** A card with one row for each topic in `iconsByTopic`, whose texts are `<keyPrefix>.<topic>.title` and `.detail`. */
export const TopicList = ({ keyPrefix, iconsByTopic, onPressTopic }) => {
    const { t } = useTranslation();

    return (
        <ListCard>
            {Object.entries(iconsByTopic).map(([topic, icon]) => (
                <ListRow
                    key={topic}
                    icon={icon}
                    title={t(`${keyPrefix}.${topic}.title`)}
                    detail={t(`${keyPrefix}.${topic}.detail`)}
                    onPress={onPressTopic && (() => onPressTopic(topic))}
                />
            ))}
        </ListCard>
    );
};
