import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { createStyles } from '../../hooks/useTheme';
import { isContentVisible } from '../../rules/lock';
import { useLockStore } from '../../stores/lockStore';
import { showError } from '../../stores/toastStore';
import { BrandCover } from '../common';
import { UnlockPanel } from './UnlockPanel';
import { usePasscodeNotice } from './usePasscodeNotice';

/**
 * Holds everything that can show user data. The children mount at the first unlock and stay mounted but undisplayed
 * while locked, so that a half-filled form survives a relock.
 */
export const LockGate = ({ children }) => {
    const styles = useStyles();
    const { screenPrivacy } = useServices();
    const lockEnabled = useSetting('lockEnabled');
    const status = useLockStore((state) => state.status);
    const isVisible = useLockStore(isContentVisible);
    const [hasUnlocked, setHasUnlocked] = useState(false);
    usePasscodeNotice();

    if (status === 'unlocked' && !hasUnlocked) {
        setHasUnlocked(true);
    }

    useEffect(() => {
        screenPrivacy.setEnabled(lockEnabled).catch(showError);
    }, [screenPrivacy, lockEnabled]);

    return (
        <>
            <View
                collapsable={false}
                aria-hidden={!isVisible}
                inert={!isVisible}
                style={status === 'unlocked' ? styles.content : styles.undisplayed}
            >
                {hasUnlocked && children}
            </View>
            {!isVisible && <BrandCover>{status === 'locked' && <UnlockPanel />}</BrandCover>}
        </>
    );
};

const useStyles = createStyles(() => ({
    content: { flex: 1 },
    // iOS destroys the native views under `display: 'none'`, and with them scroll offsets and gesture recognizers.
    undisplayed: Platform.select({
        ios: { flex: 1, opacity: 0, pointerEvents: 'none' },
        default: { display: 'none' },
    }),
}));
