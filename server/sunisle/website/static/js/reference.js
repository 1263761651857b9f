const container = document.getElementById('reference');
const prefersDark = window.matchMedia('(prefers-color-scheme: dark)').matches;

document.documentElement.classList.toggle('dark-mode', prefersDark);

// Swagger UI fills a field from the parameter's `example`, but not from its schema's `examples`.
function copySchemaExamples(specification) {
  const operations = Object.values(specification.paths).flatMap(Object.values);
  for (const parameter of operations.flatMap(
    (operation) => operation.parameters ?? [],
  )) {
    parameter.example ??= parameter.schema.examples?.[0];
  }
  return specification;
}

const response = await fetch(container.dataset.openapiUrl);

window.SwaggerUIBundle({
  domNode: container,
  spec: copySchemaExamples(await response.json()),
  deepLinking: true,
  tryItOutEnabled: true,
  defaultModelsExpandDepth: 0,
  // The default validator badge sends the document's URL to swagger.io.
  validatorUrl: null,
});
