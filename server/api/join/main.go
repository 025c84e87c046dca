// Command join merges the per-domain OpenAPI files of a directory into one document.
//
// Mappings merge and sequences concatenate, so that a domain can add its own variant to a shared
// oneOf or enum. A scalar that two files define is an error.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const header = "# Joined from domains/*.yaml by `go generate ./api`. DO NOT EDIT.\n"

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: join INPUT_DIRECTORY OUTPUT_FILE")
	}
	if err := joinFiles(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func joinFiles(inputDirectory, outputPath string) error {
	paths, err := filepath.Glob(filepath.Join(inputDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	joined := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range paths {
		if err := mergeFile(joined, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}

	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(joined); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(target *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.NewDecoder(bytes.NewReader(content)).Decode(&document); err != nil {
		return err
	}
	return mergeNodes(target, document.Content[0], "")
}

func mergeNodes(target, source *yaml.Node, keyPath string) error {
	if target.Kind != source.Kind || source.Kind == yaml.ScalarNode {
		return fmt.Errorf("key %q is already defined", keyPath)
	}
	if source.Kind == yaml.SequenceNode {
		target.Content = append(target.Content, source.Content...)
		return nil
	}
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
		} else if err := mergeNodes(existing, value, keyPath+"."+key.Value); err != nil {
			return err
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}
