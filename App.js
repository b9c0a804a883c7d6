import { useEffect } from 'react';
import { View } from 'react-native';
import { useAppStore } from './stores/appStore';

export default function App({ services }) {
    useEffect(() => useAppStore.setState({ services }), [services]);
    return <View />;
}
