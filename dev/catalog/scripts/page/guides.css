.guide {
    place-self: stretch;
    color: #17181a;
    font-size: 10.5pt;
    line-height: 1.5;

    header {
        position: relative;
        padding: 26mm 20mm 9mm;
        isolation: isolate;
        color: #ffffff;
    }

    header::after {
        content: "";
        position: absolute;
        inset: 0;
        z-index: -1;
        background: #00000080;
    }

    .cover {
        object-position: bottom;
    }

    h1 {
        font-size: 28pt;
        letter-spacing: -0.02em;
        line-height: 1.2;
    }

    h2 {
        font-size: 12pt;
    }

    ol {
        margin: 0 20mm 0 27mm;
    }

    li {
        margin-bottom: 5mm;
        padding-left: 2mm;
    }

    li::marker {
        color: #0074e0;
        font-size: 12pt;
        font-weight: 600;
    }
}

.guide-summary {
    margin: 9mm 20mm 8mm;
    color: #55565c;
    font-size: 13pt;
}
