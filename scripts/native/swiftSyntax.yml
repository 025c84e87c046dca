id: swift-syntax
language: Swift
severity: error
message: syntax error
rule:
  any:
    - kind: ERROR
    # The parser represents a missing bracket as an empty node.
    - kind: source_file
      has:
        stopBy: end
        regex: '^$'
