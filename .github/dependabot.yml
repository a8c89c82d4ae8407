version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    commit-message:
      prefix: build
    groups:
      routine:
        update-types: [minor, patch]
    # An Expo SDK fixes these versions together; `expo install --fix` moves them.
    ignore:
      - dependency-name: '*expo*'
      - dependency-name: '*react-native*'
      - dependency-name: react
      - dependency-name: react-dom
  - package-ecosystem: docker
    directory: /
    schedule:
      interval: monthly
    commit-message:
      prefix: build
