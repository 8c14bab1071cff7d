package: openapi
output: openapi.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  skip-prune: true
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
  name-normalizer: ToCamelCaseWithInitialisms
