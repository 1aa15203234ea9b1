@font-face {
    font-family: Inter;
    font-weight: 400;
    src: url("../../../../assets/fonts/Inter-Regular.ttf");
}

@font-face {
    font-family: Inter;
    font-weight: 600;
    src: url("../../../../assets/fonts/Inter-SemiBold.ttf");
}

* {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

body {
    display: grid;
    place-items: center;
    height: 100vh;
    overflow: hidden;
    font-family: Inter, sans-serif;
    color: #ffffff;
}

small {
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
    opacity: 0.8;
}

svg {
    display: block;
    overflow: visible;
    fill: none;
    stroke: currentColor;
    stroke-linecap: round;
}

.cover {
    position: absolute;
    inset: 0;
    z-index: -1;
    width: 100%;
    height: 100%;
    object-fit: cover;
}
