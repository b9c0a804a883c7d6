import { registerRootComponent } from 'expo';
import App from '../App';
import { browserServices } from './browser/services';
import { testHooks } from './browser/testHooks';
import { PhoneFrame } from './controls/PhoneFrame';

window.slipjai = testHooks;

registerRootComponent(() => (
    <PhoneFrame services={browserServices}>
        <App services={browserServices} />
    </PhoneFrame>
));
