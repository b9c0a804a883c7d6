:root {
    color-scheme: light dark;
}
.workbench {
    display: flex;
    justify-content: center;
    gap: 24px;
    box-sizing: border-box;
    width: 100%;
    height: 100%;
    padding: 16px;
    background: light-dark(#e6e8f0, #07080d);
}
#phone {
    position: relative;
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100% - 16px);
    overflow: hidden;
    border: 8px solid #23242e;
    border-radius: 36px;
}
#app {
    display: flex;
    height: 100%;
}
#controls {
    flex: 0 1 720px;
    overflow-y: auto;
}
#controls > div {
    columns: 300px;
    column-gap: 12px;
}
.control-group,
.control-group form {
    display: flex;
    flex-direction: column;
    gap: 8px;
}
.control-group {
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 14px;
    background: light-dark(#fff, #1d1f2e);
    font:
        13px/1.5 system-ui,
        sans-serif;
    break-inside: avoid;
}
.control-group h2,
.control-group p {
    margin: 0;
}
.control-group h2 {
    font-size: 15px;
}
.control-group label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}
.control-group :is(button, input, select, textarea) {
    min-width: 0;
    padding: 4px 8px;
    font: inherit;
}
.system-dialog,
.phone-message {
    position: absolute;
    inset: 16px 16px auto;
    box-shadow: 0 8px 32px #0006;
}
.phone-message {
    padding: 12px;
    border-radius: 12px;
    background: #23242e;
    color: #fff;
    font:
        13px system-ui,
        sans-serif;
    pointer-events: none;
}
.system-picker {
    display: flex;
    gap: 8px;
}
.system-picker > * {
    box-sizing: border-box;
    min-width: 44px;
    min-height: 44px;
    font-size: 16px;
}

/* In a phone-sized window the app fills the viewport, and the controls follow beneath it. */
@media (max-width: 720px) {
    .workbench {
        display: block;
        overflow-y: auto;
        padding: 0;
        scrollbar-width: none;
    }
    #phone {
        width: 100%;
        height: 100%;
        border: 0;
        border-radius: 0;
    }
    #controls {
        padding: 12px;
    }
}
