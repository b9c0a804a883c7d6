import { useMailComposer } from '../standIns/mail';

/** Stands in for the system's mail composer. It shows the draft and sends nothing. */
export const MailComposer = () => {
    const draft = useMailComposer((state) => state.draft);

    if (!draft) return null;
    return (
        <section className="control-group system-dialog" role="dialog" aria-label="System mail composer">
            <h2>{draft.subject}</h2>
            <p>To: {draft.recipients.join(', ') || '(empty)'}</p>
            <textarea aria-label="Mail body" readOnly rows={8} value={draft.body} />
            {draft.attachmentUris.map((uri) => (
                <img key={uri} src={uri} alt="Attachment" width={96} />
            ))}
            <button onClick={() => draft.close()}>Close the composer</button>
        </section>
    );
};
