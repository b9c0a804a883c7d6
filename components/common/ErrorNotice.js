import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { Notice } from './Notice';

/** A Notice that describes `error`. It renders nothing when `error` is null. */
export const ErrorNotice = ({ error, ...noticeProps }) => {
    const { t } = useTranslation();

    return error ? <Notice tone="warning" message={describeError(t, error)} {...noticeProps} /> : null;
};
