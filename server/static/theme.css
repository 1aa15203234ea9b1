@font-face {
    font-family: Inter;
    font-weight: 400;
    font-display: swap;
    src: url("/static/inter-400.woff2");
}

@font-face {
    font-family: Inter;
    font-weight: 600;
    font-display: swap;
    src: url("/static/inter-600.woff2");
}

@font-face {
    font-family: Inter;
    font-weight: 700;
    font-display: swap;
    src: url("/static/inter-700.woff2");
}

:root {
    color-scheme: dark;
    --canvas: #111111;
    --surface: #17181a;
    --raised: #212224;
    --border: #252730;
    --text: #ffffff;
    --muted: #aaaaaa;
    --link: #00aaff;
    --button: #0074e0;
    --success: #86e08a;
    --warning: #e9d66b;
    --danger: #ff7b72;
}

* {
    box-sizing: border-box;
    margin: 0;
}

:focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 2px;
}
