const container = document.getElementById('reference');
const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;

document.documentElement.classList.toggle('dark-mode', prefersDark);

window.SwaggerUIBundle({
  domNode: container,
  url: container.dataset.openapiUrl,
  deepLinking: true,
  tryItOutEnabled: true,
  defaultModelsExpandDepth: 0,
  // The default validator badge sends the document's URL to swagger.io.
  validatorUrl: null,
});
