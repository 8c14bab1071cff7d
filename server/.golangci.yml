version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nolintlint
    - testifylint
    - unconvert
    - unparam
    - unused
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '**/server/migrations/**', '!$test']
          deny:
            - pkg: daybraid/server/dev
              desc: Production code must build without dev/.
    nolintlint:
      require-explanation: true
      require-specific: true
formatters:
  enable:
    - gofmt
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
run:
  allow-parallel-runners: true
