import { AuthenticationPrompt } from './AuthenticationPrompt';
import { BudgetControls } from './BudgetControls';
import { ExportControls } from './ExportControls';
import './frame.css';
import { IncomeControls } from './IncomeControls';
import { IntakeControls } from './IntakeControls';
import { MailComposer } from './MailComposer';
import { PhoneControls } from './PhoneControls';
import { PhoneMessage } from './PhoneMessage';
import { ScanControls } from './ScanControls';

/** The app in a phone-sized frame, beside the controls that play the phone's part. */
export const PhoneFrame = ({ services, children }) => (
    <div className="workbench">
        <main id="phone">
            <div id="app">{children}</div>
            <AuthenticationPrompt />
            <MailComposer />
            <PhoneMessage />
        </main>
        <aside id="controls" aria-label="Phone controls">
            <div>
                <ScanControls services={services} />
                <PhoneControls services={services} />
                <IntakeControls services={services} />
                <BudgetControls services={services} />
                <IncomeControls services={services} />
                <ExportControls services={services} />
            </div>
        </aside>
    </div>
);
