import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';

test('text that shrinks to fit has no fixed line height on iOS', () => {
    render(<AppText adjustsFontSizeToFit>฿1,000.00</AppText>);

    expect(StyleSheet.flatten(screen.getByText('฿1,000.00').props.style).lineHeight).toBeUndefined();
});
