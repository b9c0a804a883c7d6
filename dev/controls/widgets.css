.widgets {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
}
.widget {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px;
    min-width: 0;
    padding: 8px;
    border-radius: 20px;
    background: linear-gradient(#4f63d2, #764ba2);
}
.widget-wide {
    grid-column: span 2;
}
.widget-lock-screen {
    background: #23242e;
}
.widget-lock-screen small {
    display: none;
}
.widget button {
    border: 0;
    background: none;
    color: #fff;
    text-align: left;
    cursor: pointer;
}
.widget-figures {
    display: grid;
    flex: 1 0 50%;
}
.widget-figures strong {
    font-size: 18px;
}
.widget-actions {
    display: grid;
    gap: 8px;
}
.widget .widget-actions button {
    padding: 8px 12px;
    border-radius: 16px;
    background: #0004;
    text-align: center;
}
.widget-bill {
    display: flex;
    justify-content: space-between;
    width: 100%;
}
