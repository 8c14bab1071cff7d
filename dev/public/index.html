<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daybraid</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* On a phone, a screen beneath another keeps its layout and its scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* Tailwind's reset gives these selectors a pale grey in place of `placeholderTextColor`. */
      #root ::placeholder,
      #root :placeholder-shown {
        color: var(--placeholderTextColor);
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }

      /* React Native Web's font stack reaches Roboto on Linux. Inter is closest to a phone's font. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter Regular'), local('Inter'), local('Roboto');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Inter Medium'), local('Roboto Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter SemiBold'), local('Roboto Bold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Inter Bold'), local('Roboto Bold');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
