package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket route needs the raw connection. LiveEvent, its message type, is kept by skip-prune.
  exclude-operation-ids: [openLiveConnection]
  skip-prune: true
