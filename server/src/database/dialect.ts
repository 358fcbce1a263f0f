import type { BinaryOperationNode, QueryCompiler } from 'kysely';

import {
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
} from 'kysely';

const known = new Map<string, string>();

// Kysely's own camel-case plugin copies the whole of every query, and of every row.
class Compiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    let snakeCase = known.get(name);
    if (snakeCase === undefined) {
      snakeCase = super.sanitizeIdentifier(name.replaceAll(/[A-Z]/g, '_$&').toLowerCase());
      known.set(name, snakeCase);
    }
    return snakeCase;
  }

  /** A list goes as one array, so that one statement serves any length, an empty list too. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand, operator, rightOperand: list } = node;
    if (
      OperatorNode.is(operator) &&
      operator.operator === 'in' &&
      PrimitiveValueListNode.is(list)
    ) {
      this.visitNode(leftOperand);
      // PostgreSQL expects ten items in an array, so it would plan a list of one anew each time.
      const single = list.values.length === 1;
      this.append(single ? ' = (' : ' = any(');
      this.appendValue(single ? list.values[0] : list.values);
      this.append(')');
    } else {
      super.visitBinaryOperation(node);
    }
  }
}

/** Names are camelCase in the code and snake_case in the database. */
export class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}
