<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8">
        <title>Slowlight</title>
        <link rel="stylesheet" href="base.css">
        <link rel="stylesheet" href="images.css">
        <link rel="stylesheet" href="videos.css">
        <link rel="stylesheet" href="guides.css">
    </head>
    <body></body>
</html>
