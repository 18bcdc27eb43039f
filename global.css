@tailwind base;
@tailwind components;
@tailwind utilities;

/* A focused field draws its own border. */
input,
textarea {
  outline: none;
}
