import AddScreen from '../../screens/AddScreen';
import GuideScreen from '../../screens/GuideScreen';
import GuidesScreen from '../../screens/GuidesScreen';
import PasteAlertScreen from '../../screens/PasteAlertScreen';

export const INTAKE_ROUTES = {
    Add: AddScreen,
    PasteAlert: PasteAlertScreen,
    Guides: GuidesScreen,
    Guide: GuideScreen,
};
