package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # No operation refers to the WebSocket frame schemas.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
