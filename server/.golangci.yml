version: '2'

run:
  build-tags: [faults]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [passfold/server]

linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - lll
    - modernize
    - nilerr
    - testifylint
    - unconvert
  exclusions:
    presets: [std-error-handling]
  settings:
    lll:
      line-length: 130
    testifylint:
      disable: [require-error, float-compare]
    # The layers, from the bottom up. A package imports only from its own layer and those below it.
    # Tests are exempt.
    depguard:
      rules:
        infrastructure:
          files:
            - '**/internal/{apperror,config,database,filestorage,idempotency,mail,money}/*.go'
            - '**/internal/{outbox,publicurl,push,realtime,shortcode,worker}/*.go'
            - '!$test'
          list-mode: lax
          allow:
            - passfold/server/migrations
            - passfold/server/internal/apperror
            - passfold/server/internal/database
            - passfold/server/internal/filestorage
            - passfold/server/internal/mail
            - passfold/server/internal/outbox
            - passfold/server/internal/push
          deny:
            - { pkg: passfold/server/, desc: infrastructure knows no feature }
        account-features:
          files: ['**/internal/{auth,business,notification}/*.go', '!$test']
          list-mode: lax
          allow:
            - passfold/server/internal/apperror
            - passfold/server/internal/auth
            - passfold/server/internal/business
            - passfold/server/internal/database
            - passfold/server/internal/filestorage
            - passfold/server/internal/idempotency
            - passfold/server/internal/mail
            - passfold/server/internal/money
            - passfold/server/internal/outbox
            - passfold/server/internal/push
            - passfold/server/internal/realtime
          deny:
            - { pkg: passfold/server/, desc: the other features depend on these }
        features:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,account,checkout,reservation,cancellation,checkin}/*.go'
            - '!$test'
          deny:
            - { pkg: passfold/server/internal/availability, desc: only use cases change capacity }
            - { pkg: passfold/server/internal/cancellation, desc: features know no use case }
            - { pkg: passfold/server/internal/checkin, desc: features know no use case }
            - { pkg: passfold/server/internal/checkout, desc: features know no use case }
            - { pkg: passfold/server/internal/reservation, desc: features know no use case }
        use-cases:
          files: ['**/internal/**', '!**/internal/{app,httpapi}/*.go', '!$test']
          deny:
            - { pkg: passfold/server/internal/account, desc: account is above the other use cases }
            - { pkg: passfold/server/api, desc: only httpapi uses the API types }
            - { pkg: passfold/server/internal/httpapi, desc: only app uses the entry adapters }
            - { pkg: passfold/server/internal/worker, desc: only app uses the entry adapters }
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi uses Gin }
        jobs:
          files: ['$all', '!**/internal/worker/*.go']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: only worker uses asynq }
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - { pkg: passfold/server/dev, desc: production code contains no fake }
            - { pkg: passfold/server/test, desc: production code contains no fake }
