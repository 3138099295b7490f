version: '2'
run:
  build-tags: [faults, kannel]
linters:
  enable: [bodyclose, depguard, errorlint, exhaustive, misspell, nilerr, revive, unconvert]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    depguard:
      rules:
        gin:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/openpage/**']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi and openpage import Gin }
        dev:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - { pkg: yearpost.app/server/dev, desc: only tests import from dev/ }
  exclusions:
    presets: [std-error-handling, comments]
formatters:
  enable: [gofmt]
