import { AuthenticationPrompt } from './AuthenticationPrompt';
import { BackupControls } from './BackupControls';
import './frame.css';
import { IntakeControls } from './IntakeControls';
import { MailComposer } from './MailComposer';
import { PhoneControls } from './PhoneControls';
import { PhoneMessage } from './PhoneMessage';
import { PhotoControls } from './PhotoControls';
import { ReminderControls } from './ReminderControls';
import { RemoteServiceControls } from './RemoteServiceControls';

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
                <PhotoControls services={services} />
                <PhoneControls services={services} />
                <IntakeControls services={services} />
                <ReminderControls services={services} />
                <RemoteServiceControls services={services} />
                <BackupControls services={services} />
            </div>
        </aside>
    </div>
);
