<!doctype html>
<title>Between end-to-end tests</title>
